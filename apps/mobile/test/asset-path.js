// Under jest a text asset is its own path, which the stand-in for `readAssetText` opens.
module.exports = {
  process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
