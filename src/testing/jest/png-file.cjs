// Metro turns a bundled picture into a number.
module.exports = 1;
