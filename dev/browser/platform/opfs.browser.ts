import { retry } from 'es-toolkit';

/** The DOM typings omit this method, which exists only in workers. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

const FILE_LOCK_RETRY_OPTIONS = { delay: 50, retries: 200 };

export async function getDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(name, { create: true });
}

export async function listEntryNames(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory.keys()) {
    names.push(name);
  }
  return names;
}

export async function eraseAllFiles(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  for (const name of await listEntryNames(rootDirectory)) {
    await rootDirectory.removeEntry(name, { recursive: true });
  }
}

/** Resolves once no other worker has a file under `directory` open. Call it from a worker. */
export async function waitUntilUnlocked(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle) {
      await waitUntilUnlocked(entry);
    } else {
      const openFile = () => (entry as WorkerFileHandle).createSyncAccessHandle();
      const accessHandle = await retry(openFile, FILE_LOCK_RETRY_OPTIONS);
      accessHandle.close();
    }
  }
}
