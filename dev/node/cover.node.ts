import type { CoverStore } from '../../src/platform/image.interface';

export function createMemoryCoverStore(): CoverStore {
  const base64ByFileName = new Map<string, string>();

  return {
    async writeCover(fileName, base64) {
      base64ByFileName.set(fileName, base64);
    },
    async readCover(fileName) {
      const base64 = base64ByFileName.get(fileName);
      if (base64 === undefined) {
        throw new Error(`Cover file "${fileName}" does not exist`);
      }
      return base64;
    },
    async removeCover(fileName) {
      base64ByFileName.delete(fileName);
    },
    listCovers: async () => [...base64ByFileName.keys()],
    getCoverUri: async fileName => `memory://covers/${fileName}`,
  };
}
