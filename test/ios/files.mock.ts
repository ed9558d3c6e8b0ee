// expo-file-system and expo-document-picker 57: FileSystemPath.swift, FileSystemFile.swift,
// FileSystemDirectory.swift, FileSystemFileHandle.swift, DocumentPickerModule.swift
import { FOLDERS, ios } from './system';

const FileMode = { ReadOnly: 'r', Append: 'wa' };

function parentOf(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** The entry itself, and all that is in it. */
function urisAt(uri: string): string[] {
  return [...ios.disk.keys()].filter((each) => each === uri || each.startsWith(`${uri}/`));
}

function bytesAt(uri: string): Uint8Array {
  const entry = ios.disk.get(uri);
  if (!entry || entry === 'folder') throw new Error(`No such file: ${uri}`);
  return entry;
}

function checkCreatable(uri: string): void {
  if (ios.disk.has(uri)) throw new Error(`Already exists: ${uri}`);
  if (!ios.disk.has(parentOf(uri))) throw new Error(`No folder for ${uri}`);
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    const names = parts.map((part) => (typeof part === 'string' ? part : part.uri));
    this.uri = names.filter((name) => name !== '').join('/');
  }

  get name(): string {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(parentOf(this.uri));
  }

  delete(): void {
    if (!ios.disk.has(this.uri)) throw new Error('path does not exist');
    urisAt(this.uri).forEach((uri) => ios.disk.delete(uri));
  }

  /** As `mv` does, it moves into a folder that exists. It replaces nothing. */
  moveSync(to: Entry): void {
    if (!ios.disk.has(this.uri)) throw new Error('path does not exist');
    const target = to instanceof Directory && to.exists ? `${to.uri}/${this.name}` : to.uri;
    checkCreatable(target);
    for (const uri of urisAt(this.uri)) {
      ios.disk.set(target + uri.slice(this.uri.length), ios.disk.get(uri) ?? 'folder');
      ios.disk.delete(uri);
    }
    this.uri = target;
  }
}

class Directory extends Entry {
  get exists(): boolean {
    return ios.disk.get(this.uri) === 'folder';
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (idempotent && this.exists) return;
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    checkCreatable(this.uri);
    ios.disk.set(this.uri, 'folder');
  }

  list(): Entry[] {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    return [...ios.disk]
      .filter(([uri]) => parentOf(uri) === this.uri)
      .map(([uri, entry]) => (entry === 'folder' ? new Directory(uri) : new File(uri)));
  }
}

class File extends Entry {
  get exists(): boolean {
    return ios.disk.has(this.uri) && ios.disk.get(this.uri) !== 'folder';
  }

  get size(): number {
    return bytesAt(this.uri).length;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    if (overwrite && this.exists) this.delete();
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    checkCreatable(this.uri);
    this.write(new Uint8Array());
  }

  async bytes(): Promise<Uint8Array> {
    return bytesAt(this.uri);
  }

  write(bytes: Uint8Array): void {
    ios.disk.set(this.uri, bytes);
  }

  /** A handle goes on reading the file that it opened, even once another has taken its path. */
  open(mode: string): object {
    let content = bytesAt(this.uri);
    let openMode: string | null = mode;
    const handle = {
      offset: 0,
      readBytes(length: number): Uint8Array {
        if (openMode !== FileMode.ReadOnly) throw new Error('Not open for reading');
        return content.slice(handle.offset, handle.offset + length);
      },
      writeBytes: (bytes: Uint8Array): void => {
        if (openMode !== FileMode.Append) throw new Error('Not open for writing');
        const longer = new Uint8Array(content.length + bytes.length);
        longer.set(content);
        longer.set(bytes, content.length);
        content = longer;
        this.write(content);
      },
      close(): void {
        openMode = null;
      },
    };
    return handle;
  }
}

export const fileSystem = {
  Directory,
  File,
  FileMode,
  Paths: {
    document: new Directory(FOLDERS.document),
    cache: new Directory(FOLDERS.cache),
    availableDiskSpace: 1e9,
  },
};

export const documentPicker = {
  /** iOS copies the file for the app. By default, the library then makes a second copy. */
  async getDocumentAsync({ copyToCacheDirectory = true }): Promise<object> {
    if (!ios.pickedFile) return { canceled: true, assets: null };
    const { name, bytes } = ios.pickedFile;
    const uri = `${copyToCacheDirectory ? FOLDERS.cache : FOLDERS.inbox}/${name}`;
    ios.disk.set(`${FOLDERS.inbox}/${name}`, bytes).set(uri, bytes);
    return { canceled: false, assets: [{ name, uri }] };
  },
};
