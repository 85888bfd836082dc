// Usage: node e2e/support/servePreview.js PORT

const http = require('node:http');

const serveFiles = require('serve-handler');

const OPTIONS = { public: 'dev/dist', rewrites: [{ source: '**', destination: '/index.html' }] };

http
  .createServer((request, response) => serveFiles(request, response, OPTIONS))
  .listen(Number(process.argv[2]), '127.0.0.1');
