// What any imported .svg file is in a test: a host component of this name.
module.exports = 'SvgFile';
