const getItemBytes = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key + value));

/** AsyncStorage with optional caps. Assign a `shouldFail…` predicate to inject errors. */
export function createFakeStorage({ maxValueBytes = Infinity, maxTotalBytes = Infinity }) {
  const items = new Map();

  function setItem(key, value) {
    const itemBytes = getItemBytes(key, value);
    const totalBytes = storage.totalBytes + itemBytes - getItemBytes(key, items.get(key));
    const isOverCap = itemBytes > storage.maxValueBytes || totalBytes > storage.maxTotalBytes;
    if (isOverCap || storage.shouldFailWrite(key)) throw new Error(`Failed to write key "${key}".`);
    items.set(key, value);
    storage.totalBytes = totalBytes;
    storage.writtenBytes += itemBytes;
  }

  function removeItems(keys) {
    if (storage.shouldFailRemove(keys)) throw new Error(`Failed to remove keys "${keys}".`);
    for (const key of keys) {
      storage.totalBytes -= getItemBytes(key, items.get(key));
      items.delete(key);
    }
  }

  function getItem(key) {
    if (storage.shouldFailRead(key)) throw new Error(`Failed to read key "${key}".`);
    return items.get(key) ?? null;
  }

  const storage = {
    items,
    setItem,
    maxValueBytes,
    maxTotalBytes,
    totalBytes: 0,
    writtenBytes: 0,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    shouldFailRemove: () => false,
    createDriver: (appProcess) =>
      appProcess.wrapMethods({
        getItem,
        getItems: (keys) => keys.map(getItem),
        setItem,
        removeItems,
        listKeys: () => [...items.keys()],
      }),
  };
  return storage;
}

/** The documents directory. `contents` maps paths to text. Errors are injected as above. */
export function createFakeFiles() {
  const contents = new Map();
  const listDescendants = (directory) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

  const files = {
    contents,
    writtenBytes: 0,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    createDriver: (appProcess) =>
      appProcess.wrapMethods({
        readText(path) {
          if (files.shouldFailRead(path)) throw new Error(`Failed to read file "${path}".`);
          return contents.get(path) ?? null;
        },
        writeText(path, text) {
          if (files.shouldFailWrite(path)) throw new Error(`Failed to write file "${path}".`);
          contents.set(path, text);
          files.writtenBytes += Buffer.byteLength(text);
        },
        listDirectory: (directory) =>
          listDescendants(directory)
            .map((path) => path.slice(directory.length + 1))
            .filter((name) => !name.includes('/')),
        listFilesRecursively: (directory) =>
          listDescendants(directory).map((path) => path.slice(directory.length + 1)),
        deletePath(path) {
          for (const filePath of [path, ...listDescendants(path)]) contents.delete(filePath);
        },
      }),
  };
  return files;
}
