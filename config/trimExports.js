// valibot and Redux Toolkit are one large file each, all of which would be loaded before the first screen.
// This Babel plugin removes the exports that our source does not name, and the compilers then drop their code.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LIBRARIES = /node_modules[\\/](valibot|@reduxjs[\\/]toolkit)[\\/]dist[\\/].*\.mjs$/;

const source = ['model', 'store', 'hooks']
  .map((folder) => path.join(__dirname, '..', folder))
  .flatMap((folder) => readdirSync(folder).map((file) => readFileSync(path.join(folder, file), 'utf8')))
  .join('\n');
const mentions = source.match(/\bv\.\w+|\{[^}]+\} from '@reduxjs\/toolkit'/g).join(' ');
const usedNames = [...new Set(mentions.match(/\w+/g))].sort();

const plugin = () => ({
  visitor: {
    ExportSpecifier(specifier, { filename }) {
      if (LIBRARIES.test(filename) && !usedNames.includes(specifier.node.exported.name)) specifier.remove();
    },
  },
});

module.exports = { plugin, usedNames };
