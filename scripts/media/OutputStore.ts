import { existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import attempt from "lodash/attempt";
import sortBy from "lodash/sortBy";
import { z } from "zod";

import { CommandError } from "@/scripts/command/CommandError";

import { computeHash, writeFileAtomically } from "./files";

/** No segment starts with a dot, so that removing an orphan cannot leave the volume's directory. */
const relativePathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);
const recordSchema = z.object({ inputHash: z.string(), fileHash: z.string() });
const recordsSchema = z.record(relativePathSchema, recordSchema);

type OutputRecord = z.infer<typeof recordSchema>;

/** A `supplied` file is an editor's: it has no record, or it has changed since it was rendered. */
type OutputStatus = "missing" | "outdated" | "current" | "supplied";

/** The rendered files of one volume, with their hashes in `rendered.json`. */
export class OutputStore {
  private readonly volumeDirectory: string;
  private readonly recordsPath: string;
  private records: Record<string, OutputRecord | undefined>;

  constructor(volumeDirectory: string) {
    this.volumeDirectory = volumeDirectory;
    this.recordsPath = path.join(volumeDirectory, "rendered.json");
    this.records = this.readRecords();
  }

  getStatus(outputPath: string, inputHash: string): OutputStatus {
    if (!existsSync(outputPath)) return "missing";
    if (!this.isRenderedFile(outputPath)) return "supplied";
    return this.records[this.getKey(outputPath)]?.inputHash === inputHash ? "current" : "outdated";
  }

  listRecordedPaths(): string[] {
    return Object.keys(this.readRecords()).map((key) => path.join(this.volumeDirectory, key));
  }

  writeOutput(outputPath: string, data: Buffer, inputHash: string): void {
    // In this order an interruption leaves the output missing, never mistaken for a supplied file.
    rmSync(outputPath, { force: true });
    this.saveRecord(outputPath, { inputHash, fileHash: computeHash(data) });
    writeFileAtomically(outputPath, data);
  }

  /** Removes the record of `outputPath`, and the file unless it is a supplied one. */
  removeOutput(outputPath: string): void {
    if (!this.records[this.getKey(outputPath)]) return;
    if (existsSync(outputPath) && this.isRenderedFile(outputPath)) rmSync(outputPath);
    this.saveRecord(outputPath, undefined);
  }

  private isRenderedFile(outputPath: string): boolean {
    const record = this.records[this.getKey(outputPath)];
    return record?.fileHash === computeHash(readFileSync(outputPath));
  }

  private getKey(outputPath: string): string {
    return path.relative(this.volumeDirectory, outputPath).replaceAll(path.sep, "/");
  }

  private readRecords(): Record<string, OutputRecord> {
    if (!existsSync(this.recordsPath)) return {};
    const { data } = recordsSchema.safeParse(
      attempt(JSON.parse, readFileSync(this.recordsPath, "utf8")),
    );
    if (data) return data;
    throw new CommandError([
      `${this.recordsPath}: invalid content; restore it from version control`,
    ]);
  }

  private saveRecord(outputPath: string, record: OutputRecord | undefined): void {
    // Reading again keeps the records that a process for another module has saved in the meantime.
    this.records = { ...this.readRecords(), [this.getKey(outputPath)]: record };
    const sortedRecords = Object.fromEntries(sortBy(Object.entries(this.records), ([key]) => key));
    writeFileAtomically(this.recordsPath, `${JSON.stringify(sortedRecords, null, 2)}\n`);
  }
}
