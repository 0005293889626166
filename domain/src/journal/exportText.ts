type ExportField = { label: string; text: string };
export type ExportItem = { heading: string; fields: ExportField[] };
type ExportSection = { heading: string; items: ExportItem[] };

// Without it, some text viewers decode UTF-8 as a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const underlineHeading = (heading: string, character: string) => `${heading}\n${character.repeat(heading.length)}`;

const formatItem = ({ heading, fields }: ExportItem) =>
  [
    underlineHeading(heading, '-'),
    ...fields.filter(({ text }) => text.trim() !== '').map(({ label, text }) => `${label}\n${text}`)
  ].join('\n\n');

const formatSection = ({ heading, items }: ExportSection) =>
  [underlineHeading(heading, '='), ...items.map(formatItem)].join('\n\n\n');

/** Returns the content of a plain-text file. Blank fields are omitted; every other text is copied unchanged. */
export const formatExportText = (headerLines: string[], sections: ExportSection[]): string =>
  `${BYTE_ORDER_MARK}${[headerLines.join('\n'), ...sections.map(formatSection)].join('\n\n\n')}\n`;
