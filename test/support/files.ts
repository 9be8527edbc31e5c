const CACHE = 'file:///cache';

const fresh = () => ({
  /** The bytes of each file in the app's cache, by URI. */
  cache: new Map(),
  /** What the share sheet was given, as `{ name, mimeType, text }`. */
  shared: [],
  /** What the person picks next, as `{ content, mimeType?, size? }`. Null cancels. */
  chosen: null,
  /** Runs before each 'write', 'read', 'delete', 'share' and 'pick'. It may throw. */
  before: null,
  isPickerOpen: false,
});

/** The phone's cache folder, share sheet and file picker. */
export const files = {
  ...fresh(),
  reset: () => void Object.assign(files, fresh()),
};

class Path {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  get uris() {
    return [...files.cache.keys()].filter((uri) =>
      `${uri}/`.startsWith(`${this.uri}/`),
    );
  }

  get exists() {
    return this.uris.length > 0;
  }

  delete() {
    files.before?.('delete');
    if (!this.exists) throw new Error('The path does not exist.');
    this.uris.forEach((uri) => files.cache.delete(uri));
  }
}

class File extends Path {
  get size() {
    return files.chosen?.size ?? files.cache.get(this.uri).length;
  }

  create() {
    files.cache.set(this.uri, Buffer.alloc(0));
  }

  open(mode) {
    const { uri } = this;
    let openFor = mode;
    const contents = (call, needs) => {
      files.before?.(call);
      if (openFor !== needs) throw new Error(`The handle cannot ${call}.`);
      return files.cache.get(uri);
    };
    return {
      offset: 0,
      close: () => void (openFor = null),
      writeBytes: (bytes) =>
        files.cache.set(uri, Buffer.concat([contents('write', 'w'), bytes])),
      readBytes(length) {
        return new Uint8Array(
          contents('read', 'r').subarray(this.offset, this.offset + length),
        );
      },
    };
  }
}

export const fileSystem = {
  File,
  Directory: Path,
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  Paths: { cache: CACHE },
};

export const sharing = {
  shareAsync: async (uri, { mimeType }) => {
    await files.before?.('share');
    const text = files.cache.get(uri).toString();
    files.shared.push({ name: uri.split('/').at(-1), mimeType, text });
  },
};

export const documentPicker = {
  getDocumentAsync: async ({ type }) => {
    if (files.isPickerOpen)
      throw new Error('Different document picking in progress.');
    files.isPickerOpen = true;
    try {
      await files.before?.('pick');
    } finally {
      files.isPickerOpen = false;
    }
    const { content, mimeType = 'application/json' } = files.chosen ?? {};
    const isOffered = [type].flat().some((t) => t === '*/*' || t === mimeType);
    if (content === undefined || !isOffered)
      return { canceled: true, assets: null };
    const uri = `${CACHE}/DocumentPicker/copy`;
    files.cache.set(uri, Buffer.from(content));
    return { canceled: false, assets: [{ uri, mimeType }] };
  },
};
