// Bundles src/ with MapLibre and the label font into the one HTML string that the app imports.
import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../build/map-page/mapPage.json');

// The page makes no request: every tile arrives as a message from the app.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src blob: data:',
  'worker-src blob:',
].join('; ');

function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'src', fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'safari16.4'],
    loader: { '.woff2': 'dataurl', '.woff': 'empty' },
  });
  return outputFiles.map(file => file.text).join('');
}

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Map</title>
<style>${bundleFile('page.css')}</style>
</head>
<body>
<div id="map"></div>
<script>${bundleFile('main.ts')}</script>
</body>
</html>`;

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify({ html }));
console.log(`Built the map page: ${Math.round(html.length / 1024)} KB`);
