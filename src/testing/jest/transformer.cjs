const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').default.createTransformer();

// Jest would compile React Native once for iOS and again for Android. The
// result is the same, so the two share it.

const root = path.join(__dirname, '../../..');
const folder = path.join(root, 'node_modules/.cache/jest-libraries');
const toolchain = [
  fs.readFileSync(path.join(root, 'babel.config.cjs')),
  require('@react-native/babel-preset/package.json').version,
  require('react-native-worklets/package.json').version,
].join();

function compile(source, file, options) {
  if (!file.includes('node_modules')) {
    return babel.process(source, file, options);
  }
  const hash = createHash('sha1').update(toolchain + file + source);
  const cached = path.join(folder, hash.digest('hex'));
  if (!fs.existsSync(cached)) {
    const unfinished = `${cached}.${process.pid}`;
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(unfinished, babel.process(source, file, options).code);
    fs.renameSync(unfinished, cached);
  }
  return { code: fs.readFileSync(cached, 'utf8') };
}

module.exports = { getCacheKey: babel.getCacheKey, process: compile };
