import type { NextFunction, Request, Response } from 'express';
import { API_VERSION_HEADER } from './api-version.js';
import { DELETED_NAMES } from './deleted-names.js';

const NAMES_BY_MARKER = new Map<unknown, string>([
  [DELETED_NAMES.student, 'Former student'],
  [DELETED_NAMES.teacher, 'Former teacher'],
]);
const NOTICE_TEXTS_BY_KIND = new Map<unknown, string>([
  ['studentLeft', 'Left the class'],
  ['studentRejoined', 'Rejoined the class'],
]);

/** Visits a class, a thread, a message or a list of them, and copies only what it changes. */
function addEnglishTexts(body: unknown): unknown {
  if (Array.isArray(body)) return body.map(addEnglishTexts);
  if (typeof body !== 'object' || body === null) return body;
  let resource = body as Record<string, unknown>;
  function replaceField(key: string, value: unknown) {
    if (value) resource = { ...resource, [key]: value };
  }

  replaceField('items', addEnglishTexts(resource.items));
  replaceField('lastMessage', addEnglishTexts(resource.lastMessage));
  replaceField('text', NOTICE_TEXTS_BY_KIND.get(resource.kind));
  replaceField('senderName', NAMES_BY_MARKER.get(resource.senderName));
  replaceField('teacherName', NAMES_BY_MARKER.get(resource.teacherName));
  if (resource.audienceType === 'student')
    replaceField('title', NAMES_BY_MARKER.get(resource.title));
  return resource;
}

/** The apps of release 1.0.0 send no version, and show names and notices as they receive them. */
export function addVersion1Texts(request: Request, response: Response, next: NextFunction): void {
  if (request.get(API_VERSION_HEADER) === undefined) {
    const sendJson = response.json.bind(response);
    response.json = (body) => sendJson(addEnglishTexts(body));
  }
  next();
}
