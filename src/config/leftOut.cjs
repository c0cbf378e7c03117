// Stands for a library that the web build leaves out. Its users take `undefined` to mean that it is not installed.
module.exports = undefined;
