// npm runs this before it packs, and when it installs from a git URL. It also does after `npm ci`, which needs no build.
if (process.env.npm_command !== 'ci') await import('./buildWeb.js');
