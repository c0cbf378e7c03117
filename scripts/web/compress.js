import { readFile, stat, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// The two higher qualities take twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes a `.br` and a `.gz` beside a file that gains from it. Returns the bytes that travel. */
export async function compress(path) {
  if (!/\.(js|json|wasm|ttf|ico)$/.test(path)) return (await stat(path)).size;
  const data = await readFile(path);
  const [br, gz] = await Promise.all([promisify(brotliCompress)(data, BROTLI), promisify(gzip)(data)]);
  await Promise.all([writeFile(`${path}.br`, br), writeFile(`${path}.gz`, gz)]);
  return br.length;
}
