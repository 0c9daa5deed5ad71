import { clickToPaint, report } from './bench';
import { button } from './browser';
import { latencies } from './load';
import { median } from './stats';

export async function timeRoutes(url: string) {
  const get = async (path) => (await fetch(url + path)).json();
  const { work } = await get('/daily');
  const [glyph] = (await get('/glyphs?char=之')).items;
  const routes = {
    '/library': '/library',
    '/glyphs/:id': `/glyphs/${glyph.id}`,
    '/calligraphers': '/calligraphers',
    '/works': '/works',
    pages: `/works/${work.id}/pages`,
    '/daily': '/daily',
    schedule: '/daily/schedule?days=42',
    '/assets': '/assets',
    image: work.coverUrl,
  };
  const times = [];
  for (const [name, path] of Object.entries(routes))
    times.push(`${name} ${median(await latencies(url, Array(21).fill(path))).toFixed(1)}`);
  report('Other routes, median ms', times.join(', '));
}

/** From a page that shows results. */
export async function timeScreens(page) {
  const tab = (name) => page.getByRole('tab', { name, exact: true });
  const steps = [
    ['Glyph detail', page.getByTestId('glyph-tile').first(), '[data-testid=glyph-ink]', 'back'],
    ['Rubbings', tab('Rubbings'), '[aria-label$=" work"], [aria-label$=" works"]'],
    ['Calligrapher', button(page, / works?$/).first(), '[aria-label$=" page"], [aria-label$=" pages"]'],
    ['Viewer', button(page, / pages?$/).first(), '[data-testid=page] img', 'back', 'back'],
    ['Me', tab('Me'), '[aria-label="Restore purchases"]'],
    ['Sources', button(page, 'Sources and rights'), '[aria-label=Back]', 'back'],
    ['My works', tab('Frame'), '[aria-label="Take a photo"]'],
  ];
  const times = [];
  for (const [name, target, shown, ...backs] of steps) {
    times.push(`${name} ${Math.round(await clickToPaint(target, shown))}`);
    for (let back = 0; back < backs.length; back++) await button(page, 'Back').click();
  }
  report('Screens, ms from tap to paint', times.join(', '));
}
