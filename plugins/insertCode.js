const { CodeGenerator } = require('expo/config-plugins');

/** Inserts `code` after the line that matches `anchor`, and throws if no line does. */
module.exports = function insertCode(file, name, anchor, code) {
  file.contents = CodeGenerator.mergeContents({
    src: file.contents,
    newSrc: code,
    tag: `afterbell-${name}`,
    anchor,
    offset: 1,
    comment: '//',
  }).contents;
};
