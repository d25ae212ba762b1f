module.exports = require("@lednacek/mobile/tailwind.config");
