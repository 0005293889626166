import { forEachSelectedItem } from './items/forEachSelectedItem';
import { renderItem } from './items/renderItem';

void forEachSelectedItem(async (item) => {
  const { translations } = await renderItem(item);
  console.log(`${item.id}: ${item.type}, en ${translations.en.durationSec} s, es ${translations.es.durationSec} s`);
});
