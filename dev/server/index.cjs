// Google's libraries would otherwise look for a cloud metadata server as they load.
process.env.METADATA_SERVER_DETECTION = 'none';

const { readFileSync } = require('node:fs');

const { buildFunctions } = require('../../functions/deploy.js');

// The launcher keeps the dev clock's lead over real time in this file.
const lead = () => Number(readFileSync(process.env.COBBLEHOP_CLOCK_FILE, 'utf8'));

module.exports = buildFunctions({ now: () => Date.now() + lead() });
