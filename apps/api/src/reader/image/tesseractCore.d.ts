declare module 'tesseract.js-core/tesseract-core-simd-lstm' {
  export interface Engine {
    Init(dataPath: null, language: string, engineMode: number, configFile: string): number;
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetJSONText(): string;
  }

  export default function createCore(options: { print(): void; printErr(): void }): Promise<{
    FS: { writeFile(path: string, content: string | Uint8Array): void };
    TessBaseAPI: new () => Engine;
  }>;
}
