module.exports = ({ config }) => ({
  ...config,
  extra: { apiUrl: `http://${process.env.DEV_HOST ?? "127.0.0.1"}:${process.env.PORT ?? 4000}` },
});
