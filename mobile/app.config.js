module.exports = ({ config }) => ({ ...config, extra: { apiUrl: process.env.PUBLIC_URL } });
