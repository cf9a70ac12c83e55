import { rejectInput } from '@/core/common/result';

import { type DocumentVisitor, type JsonObject, parseJson } from './format';

export const HEADER_LINE_PATTERN = /^\{"format":[^{]*("controlTotals":\{[^{]*)?"rowCounts":\{[^{]*\},$/;
const ARRAY_START_PATTERN = /^"(\w+)":\[$/;
const OBJECT_MEMBER_PATTERN = /^"(\w+)":(\{.*)$/s;

export interface LineParser {
  /** `text` must consist of whole lines. */
  parseLines(text: string): Promise<void>;
  /** Rejects a document that has not ended. */
  finishParsing(): void;
}

function removeTrailingComma(text: string): string {
  return text.endsWith(',') ? text.slice(0, -1) : text;
}

function parseHeaderLine(line: string): JsonObject {
  if (!HEADER_LINE_PATTERN.test(line)) rejectInput({ code: 'backupMalformed' });
  return parseJson(`${removeTrailingComma(line)}}`) as JsonObject;
}

/** Parses the layout of `writeDocument` without holding the document. Any other layout is `backupMalformed`. */
export function createLineParser(visitor: DocumentVisitor): LineParser {
  let state: 'header' | 'members' | 'rows' | 'end' = 'header';
  let tableName = '';
  let rowLines: string[] = [];

  async function flushRows(): Promise<void> {
    const rows = parseJson(`[${removeTrailingComma(rowLines.join(''))}]`);
    rowLines = [];
    await visitor.visitMember(tableName, rows);
  }

  async function parseMemberLine(line: string): Promise<void> {
    const [, arrayName] = ARRAY_START_PATTERN.exec(line) ?? [];
    const [, objectName, objectText = ''] = OBJECT_MEMBER_PATTERN.exec(line) ?? [];
    if (arrayName) {
      tableName = arrayName;
      state = 'rows';
    } else if (objectName) {
      await visitor.visitMember(objectName, parseJson(removeTrailingComma(objectText)));
    } else if (line === '}') {
      state = 'end';
    } else {
      rejectInput({ code: 'backupMalformed' });
    }
  }

  async function parseStructureLine(line: string): Promise<void> {
    if (state === 'header') {
      visitor.visitHeader(parseHeaderLine(line));
      state = 'members';
    } else if (state === 'members') {
      await parseMemberLine(line);
    } else if (state === 'rows' && removeTrailingComma(line) === ']') {
      await flushRows();
      state = 'members';
    } else {
      rejectInput({ code: 'backupMalformed' });
    }
  }

  return {
    async parseLines(text) {
      for (const untrimmedLine of text.split('\n')) {
        const line = untrimmedLine.trim();
        if (state === 'rows' && line.startsWith('{')) rowLines.push(line);
        else if (line !== '') await parseStructureLine(line);
      }
      if (rowLines.length > 0) await flushRows();
    },
    finishParsing() {
      if (state !== 'end') rejectInput({ code: 'backupMalformed' });
    },
  };
}
