import { parseAttachment, parseChunk, parseField, parseLibrary, parseRecord } from '@/domain/backup/entities';
import { INVALID_BACKUP_REASONS, InvalidBackupError } from '@/domain/backup/format';
import type { JsonPart } from '@/domain/backup/jsonSplitter';
import type { Bytes } from '@/platform/fileSystem';
import type { StagedRows } from '@/repositories/stagingTable';
import type { Tables } from '@/repositories/tables';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';

import { runWrite } from '../access';
import { generateId, type ServiceContext } from '../context';
import { deletePhotoFiles, generatePhotoFileName, getPhotoPath } from '../photoFiles';
import { decodeBase64 } from './base64Pieces';
import { computeSha256 } from './chunkCipher';

/** Characters of JSON in all libraries and fields, which stay in memory: room for over 100,000 fields. */
const MAX_DEFINITIONS_LENGTH = 32_000_000;

/** What has been read so far. Nothing has been checked against anything else yet. */
interface StagedContents {
  stagingKey: number;
  libraries: Library[];
  fields: Field[];
  rowCounts: Record<keyof StagedRows, number>;
}

export interface StagingWriter extends StagedContents {
  /** Checks the shape of each array element, and stores it. Photos and chunks become files with new names. */
  stageParts(parts: readonly JsonPart[]): Promise<void>;
}

function createStagingWriter(
  context: ServiceContext,
  tables: Tables,
  stagingKey: number,
  writtenFileNames: string[],
): StagingWriter {
  const { platform } = context;
  const rowCounts = { records: 0, attachments: 0, chunks: 0 };
  const contents: StagedContents = { stagingKey, libraries: [], fields: [], rowCounts };
  let definitionsLength = 0;

  function countDefinition<Definition>(definition: Definition): Definition {
    definitionsLength += JSON.stringify(definition).length;
    if (definitionsLength > MAX_DEFINITIONS_LENGTH)
      throw new InvalidBackupError(INVALID_BACKUP_REASONS.oversized);
    return definition;
  }

  async function writeFile(fileName: string, bytes: Bytes): Promise<string> {
    writtenFileNames.push(fileName);
    await platform.files.write(getPhotoPath(context, fileName), bytes);
    return fileName;
  }

  async function stageAttachment(value: unknown, rows: StagedRows): Promise<void> {
    const { data, ...attachment } = parseAttachment(value);
    const bytes = decodeBase64(platform.base64, data);
    if (!bytes) throw new InvalidBackupError('A photo in it is damaged.');
    rows.attachments.push({
      ...attachment,
      fileName: await writeFile(generatePhotoFileName(context), bytes),
    });
  }

  async function stageChunk(value: unknown, rows: StagedRows): Promise<void> {
    const { ciphertext, ...chunk } = parseChunk(value);
    const bytes = decodeBase64(platform.base64, ciphertext);
    if (!bytes || (await computeSha256(platform, bytes)) !== chunk.sha256) {
      throw new InvalidBackupError(INVALID_BACKUP_REASONS.damagedChunk);
    }
    rows.chunks.push({ ...chunk, fileName: await writeFile(`${generateId(context)}.chunk`, bytes) });
  }

  async function stageParts(parts: readonly JsonPart[]): Promise<void> {
    const rows: StagedRows = { records: [], attachments: [], chunks: [] };
    for (const { kind, key, value } of parts) {
      if (kind === 'member') continue;
      if (key === 'records') rows.records.push(parseRecord(value));
      else if (key === 'libraries') contents.libraries.push(countDefinition(parseLibrary(value)));
      else if (key === 'fields') contents.fields.push(countDefinition(parseField(value)));
      else if (key === 'attachments') await stageAttachment(value, rows);
      else if (key === 'encryptedChunks') await stageChunk(value, rows);
    }
    await tables.staging.insert(stagingKey, rows);
    rowCounts.records += rows.records.length;
    rowCounts.attachments += rows.attachments.length;
    rowCounts.chunks += rows.chunks.length;
  }

  return { ...contents, stageParts };
}

/** Runs `operation` in one transaction with a new staging area. A failure also deletes the files that it wrote. */
export async function runStaging<Result>(
  context: ServiceContext,
  parentKey: number | null,
  operation: (tables: Tables, writer: StagingWriter) => Promise<Result>,
): Promise<Result> {
  const writtenFileNames: string[] = [];
  try {
    return await runWrite(context, async (tables) => {
      const stagingKey = await tables.staging.create(parentKey);
      return operation(tables, createStagingWriter(context, tables, stagingKey, writtenFileNames));
    });
  } catch (error) {
    await deletePhotoFiles(context, writtenFileNames);
    throw error;
  }
}
