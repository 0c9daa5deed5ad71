#!/usr/bin/env node
require('tsx/cjs/api').register();
require('../server/cli');
