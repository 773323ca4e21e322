import { getExam, isPassingScore, loadContent } from '@redstake/content';
import { ApiError } from '../lib/errors.js';
import { generateSlug, isValidSlug } from '../lib/identifiers.js';
import { MINUTE_MS } from '../lib/time.js';
import { requireDisplayName } from './users.service.js';

function requireExam(examId) {
  const exam = getExam(examId);
  if (!exam) throw new ApiError('UNKNOWN_EXAM', 'examId is not the id of an exam');
  return exam;
}

function requirePassingScore({ id, questionCount, passMark }, score) {
  if (score > questionCount || !isPassingScore({ score, questionCount, passMark })) {
    throw new ApiError('INVALID_SCORE', `score=${score} is not a pass in exam ${id}`);
  }
}

// Clamped to nowMs, so that a wrong device clock cannot date a page in the future.
function getIssueDate({ issuedAt, utcOffsetMinutes = 0 }, nowMs) {
  const localTimeMs = Math.min(Date.parse(issuedAt), nowMs) + utcOffsetMinutes * MINUTE_MS;
  return new Date(localTimeMs).toISOString().slice(0, 10);
}

function getPageUrl(config, slug) {
  return `${config.PUBLIC_URL}/c/${slug}`;
}

/**
 * Publishes the caller's page for `certificate.examId`. An existing page keeps its slug and takes
 * the new language; its score and date change only for a higher score.
 */
export async function publishCertificate({ database, clock, config, user }, certificate) {
  const { id, examId, score, language } = certificate;
  requirePassingScore(requireExam(examId), score);
  requireDisplayName(user);

  const issuedOn = getIssueDate(certificate, clock.getNowMs());
  const { slug } = await database.queryRow(
    `INSERT INTO certificates AS stored (user_id, exam_id, client_id, slug, score, issued_on, language)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, exam_id) DO UPDATE SET
       client_id = excluded.client_id,
       language = excluded.language,
       score = GREATEST(stored.score, excluded.score),
       issued_on =
         CASE WHEN excluded.score > stored.score THEN excluded.issued_on ELSE stored.issued_on END
     RETURNING slug`,
    [user.id, examId, id, generateSlug(), score, issuedOn, language],
  );
  return { publicSlug: slug, url: getPageUrl(config, slug) };
}

/** Deletes the caller's page for `certificateId`, if there is one. */
export async function unpublishCertificate({ database, user }, certificateId) {
  await database.query('DELETE FROM certificates WHERE user_id = $1 AND client_id = $2', [
    user.id,
    certificateId,
  ]);
}

/** Returns what the public page for `slug` shows, or null. */
export async function findCertificateBySlug({ database, config }, slug) {
  if (!isValidSlug(slug)) return null;
  const row = await database.queryRow(
    `SELECT display_name AS "displayName", exam_id AS "examId", score, language,
       to_char(issued_on, 'YYYY-MM-DD') AS "issuedOn"
     FROM certificates JOIN users ON users.id = certificates.user_id
     WHERE slug = $1`,
    [slug],
  );
  if (!row) return null;

  const exam = requireExam(row.examId);
  const { modules } = loadContent(row.language);
  const moduleTitle = modules.find(({ index }) => index === exam.moduleIndex)?.title;
  return { ...row, exam, moduleTitle, url: getPageUrl(config, slug) };
}
