import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { createSecureContext } from "node:tls";

import { z } from "zod";

import { OUTPUT_DIRECTORY } from "@/scripts/directories";

import type { TlsCredentials } from "./contentServer";

type Environment = Record<string, string | undefined>;
type ServerConfig = { port: number; host: string; contentDirectory: string; tls?: TlsCredentials };

const DEFAULT_PORT = "8080";
const DEFAULT_HOST = "127.0.0.1";
const MAX_PORT = 65_535;

const portSchema = z.string().trim().regex(/^\d+$/).transform(Number).pipe(z.int().max(MAX_PORT));

function parsePort(value: string): number {
  const result = portSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`PORT must be an integer from 0 to ${MAX_PORT}, received "${value}"`);
  }
  return result.data;
}

function resolveContentDirectory(value: string): string {
  const contentDirectory = path.resolve(value);
  if (!existsSync(path.join(contentDirectory, "manifest.json"))) {
    throw new Error(
      `CONTENT_DIRECTORY "${contentDirectory}" has no manifest.json. Run "npm run build:content".`,
    );
  }
  return contentDirectory;
}

function readTlsCredentials(environment: Environment): TlsCredentials | undefined {
  const { TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath } = environment;
  if (!certPath && !keyPath) return undefined;
  if (!certPath || !keyPath) throw new Error("TLS_CERT_FILE and TLS_KEY_FILE must be set together");

  try {
    const credentials = { cert: readFileSync(certPath), key: readFileSync(keyPath) };
    // Validates the pair here, because the OpenSSL error names neither a setting nor a file.
    createSecureContext(credentials);
    return credentials;
  } catch (error) {
    throw new Error(
      `Cannot load TLS_CERT_FILE "${certPath}" and TLS_KEY_FILE "${keyPath}" as a PEM certificate and its key (${error})`,
    );
  }
}

/** Treats an empty variable as unset. */
export function readServerConfig(environment: Environment): ServerConfig {
  return {
    port: parsePort(environment.PORT || DEFAULT_PORT),
    host: environment.HOST || DEFAULT_HOST,
    contentDirectory: resolveContentDirectory(environment.CONTENT_DIRECTORY || OUTPUT_DIRECTORY),
    tls: readTlsCredentials(environment),
  };
}
