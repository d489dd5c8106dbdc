import { File } from 'expo-file-system';

/** Makes `File.text` reject invalid UTF-8 as it does on iOS. The library's mock accepts it. */
export function enforceStrictFileDecoding(): void {
  jest.spyOn(File.prototype, 'text').mockImplementation(async function (this: File) {
    return new TextDecoder('utf-8', { fatal: true }).decode(await this.bytes());
  });
}
