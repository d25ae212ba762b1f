module.exports = require("@lednacek/mobile/babel.config");
