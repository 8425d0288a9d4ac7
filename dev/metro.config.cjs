const { createMetroConfig } = require('@countersign/mobile/createMetroConfig');
const appConfig = require('./app.config.cjs');

const config = createMetroConfig(__dirname, appConfig);

// In production the app and the API share PUBLIC_URL, and calendar links rely on that. Here they have separate ports.
config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
    if (request.url.startsWith('/api/')) {
        response.writeHead(307, { Location: new URL(request.url, appConfig.extra.apiUrl).href }).end();
    } else {
        middleware(request, response, next);
    }
};

module.exports = config;
