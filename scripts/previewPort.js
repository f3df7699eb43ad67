const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

module.exports = { PREVIEW_PORT };
