const createMetroConfig = require("../../createMetroConfig.cjs");
const handlePrintRequest = require("./printMiddleware.cjs");

const config = createMetroConfig(__dirname);
const { enhanceMiddleware } = config.server;

config.server.enhanceMiddleware = (metroMiddleware, server) => {
  const middleware = enhanceMiddleware(metroMiddleware, server);
  return (request, response, next) =>
    handlePrintRequest(request, response, () => middleware(request, response, next));
};

module.exports = config;
