// A Jest transformer. Only Metro turns class names into styles.
module.exports = { process: () => ({ code: "" }) };
