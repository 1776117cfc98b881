/** `npm run contact-sheet -- <output.png> <screenshot.png>… [--columns 5]` */
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { findChromium } from '@fanous/dev'
import { chromium } from '@playwright/test'

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { columns: { type: 'string', default: '5' } },
})
// npm runs a workspace script in the workspace; INIT_CWD is where the command was typed.
const [outputPath, ...imagePaths] = positionals.map((filePath) =>
  path.resolve(process.env.INIT_CWD ?? '.', filePath),
)
if (!outputPath || imagePaths.length === 0) {
  throw new Error('Usage: npm run contact-sheet -- <output.png> <screenshot.png>… [--columns 5]')
}

const figures = await Promise.all(
  imagePaths.map(async (imagePath) => {
    const caption = imagePath.split(path.sep).slice(-2).join('/')
    const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`
    return `<div><div>${caption}</div><img src="${source}" style="display: block; outline: 1px solid gray"></div>`
  }),
)
const columnCount = Math.min(Number(values.columns), figures.length)

const browser = await chromium.launch({ executablePath: findChromium() })
const page = await browser.newPage()
await page.setContent(
  `<main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, max-content);
     gap: 10px; padding: 10px; font: 15px sans-serif; background: lavender">${figures.join('')}</main>`,
)
await page.locator('main').screenshot({ path: outputPath })
await browser.close()
