/** Stores text of any length in AsyncStorage, where Android cannot read a value above about 2 MB. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSerialExecutor } from '@/lib/serial-executor';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;
// Stored keys are `<key>#<chunkIndex>`. The first chunk starts with `<chunkCount>:`.
const FIRST_CHUNK_SUFFIX = '#0';

// Keeps a slow write from finishing after a later removal.
const runInOrder = createSerialExecutor();

function splitText(text: string): string[] {
  const chunks = [];
  for (let startIndex = 0; startIndex < text.length;) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(endIndex - 1) ?? 0) > 0xffff;
    if (splitsSurrogatePair) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function getBaseKey(chunkKey: string): string {
  return chunkKey.slice(0, chunkKey.lastIndexOf('#'));
}

export function writeText(key: string, text: string): Promise<void> {
  const chunks = splitText(text);
  const entries = chunks.map((chunk, index): [string, string] => [
    `${key}#${index}`,
    index === 0 ? `${chunks.length}:${chunk}` : chunk,
  ]);
  return runInOrder(() => AsyncStorage.multiSet(entries));
}

/** Returns the text of every key that starts with `keyPrefix`. */
export function readTexts(keyPrefix: string): Promise<string[]> {
  return runInOrder(async () => {
    const chunkKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const chunks = new Map(await AsyncStorage.multiGet(chunkKeys));
    return chunkKeys
      .filter((chunkKey) => chunkKey.endsWith(FIRST_CHUNK_SUFFIX))
      .map((firstChunkKey) => {
        const chunkCount = parseInt(chunks.get(firstChunkKey) ?? '', 10);
        const text = Array.from({ length: chunkCount }, (_, index) =>
          chunks.get(`${getBaseKey(firstChunkKey)}#${index}`),
        ).join('');
        return text.slice(text.indexOf(':') + 1);
      });
  });
}

export function removeTexts(matchesKey: (key: string) => boolean): Promise<void> {
  return runInOrder(async () => {
    const chunkKeys = (await AsyncStorage.getAllKeys()).filter(
      (key) => key.includes('#') && matchesKey(getBaseKey(key)),
    );
    if (chunkKeys.length > 0) await AsyncStorage.multiRemove(chunkKeys);
  });
}
