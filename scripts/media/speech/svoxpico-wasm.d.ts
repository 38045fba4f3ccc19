declare module "@echogarden/svoxpico-wasm" {
  /** The Emscripten module. Each `_pico_*` function is that of `picoapi.h` and returns a status. */
  export type PicoModule = Record<`_pico_${string}`, (...args: number[]) => number> & {
    HEAPU8: Uint8Array;
    FS: { writeFile: (filePath: string, data: Uint8Array) => void };
    _malloc: (byteCount: number) => number;
    _free: (pointer: number) => void;
    getValue: (pointer: number, type: "i16" | "i32") => number;
  };

  export default function createPicoModule(): Promise<PicoModule>;
}
