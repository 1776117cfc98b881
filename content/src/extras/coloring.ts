import { CATALOG_FORMAT_VERSION, type ColoringFile } from '@fanous/domain'

import { splitLanguages } from '../text/localize'
import { ALL_GRADES, type ExtraActivity } from './activity'
import { readArtMarkup } from './art-files'

/** The title of each file of art/coloring, in display order. */
const TEMPLATE_TITLES = {
  blank: 'صفحة بيضاء | Page blanche | Blank page',
  zellige: 'زليج سحري | Zellige magique | Magic zellige',
  nour: 'نور | Nour | Nour',
  zahra: 'زهرة | Zahra | Zahra',
  atlas: 'أطلس | Atlas | Atlas',
  bellarj: 'بلارج | Bellarj | Bellarj',
  lantern: 'الفانوس | La lanterne | The lantern',
  kasbah: 'القصبة | La kasbah | The kasbah',
  'tea-set': 'صينية الشاي | L’heure du thé | Tea time',
  boat: 'القارب | La barque | The boat',
  door: 'باب المدينة | La porte | The door',
  rosette: 'النجمة | L’étoile | The star',
  kite: 'الطيارة الورقية | Le cerf-volant | The kite',
  tagine: 'الطاجين | Le tajine | The tagine',
  oasis: 'الواحة | L’oasis | The oasis',
  babouches: 'البلغة | Les babouches | The slippers',
  fountain: 'السقاية | La fontaine | The fountain',
  'orange-tree': 'شجرة البرتقال | L’oranger | The orange tree',
  lighthouse: 'المنارة | Le phare | The lighthouse',
  carpet: 'الزربية | Le tapis | The carpet',
  lanterns: 'ليلة الفوانيس | Nuit de fête | Festival night',
  cedars: 'غابة الأرز | Les cèdres | The cedars',
}

function listGroupPaths(markup: string, groupId: string): string[] {
  const group = new RegExp(`<g id="${groupId}".*?</g>`).exec(markup)?.[0] ?? ''
  return group.match(/(?<= d=")[^"]+/g) ?? []
}

export function compileColoringTemplates(): ExtraActivity<ColoringFile>[] {
  return Object.entries(TEMPLATE_TITLES).map(([name, title]) => {
    const id = `coloring-${name}`
    const markup = readArtMarkup(`coloring/${name}`)
    return {
      summary: { id, type: 'coloring', ...ALL_GRADES },
      items: [],
      file: {
        formatVersion: CATALOG_FORMAT_VERSION,
        type: 'coloring',
        id,
        titles: splitLanguages(title),
        symmetryOrder: name === 'zellige' ? 8 : 1,
        regionPaths: listGroupPaths(markup, 'regions'),
        inkPaths: listGroupPaths(markup, 'ink'),
      },
    }
  })
}
