module.exports = { ...require('../../mobile/app.config'), platforms: ['web'] };
