const { pathToFileURL } = require('node:url');

const canReadTypeScript = import('tsx/esm/api').then(tsx => tsx.register());

module.exports = async path => {
  await canReadTypeScript;
  return import(pathToFileURL(path));
};
