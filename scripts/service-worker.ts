// Writes sw.js into a web export, so that the whole app opens with no network.
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);

void generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, which is in the fonts' path.
  globIgnores: ['metadata.json', 'sw.js'],
  maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
  swDest: `${folder}/sw.js`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  ignoreURLParametersMatching: [/./],
  // No skipWaiting: a new version waits until the app has been closed, so it never takes over under an open form.
  clientsClaim: true,
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${count} files are held for offline use.`);
});
