import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const MARKED = `áàâãäéèêëíìîïóòôõöúùûüçñÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑ'’`;
const PLAIN = 'aaaaaeeeeiiiiooooouuuucn'.repeat(2);

/** A name in lower case without accents or apostrophes, to match `fold`ed words. */
export const folded = (name: SQLWrapper): SQL<string> =>
  sql`lower(translate(${name}, ${sql.raw(`$$${MARKED}$$, $$${PLAIN}$$`)}))`;
