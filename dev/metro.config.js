const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// src/, assets/ and node_modules/ are outside this project root.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
