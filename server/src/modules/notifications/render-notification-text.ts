import type { NotificationEvent } from '../../models/notification.ts';
import type { Language } from '../../models/user.ts';

const HEADLINES: Record<NotificationEvent, Record<Language, string>> = {
  assigned: { en: 'New task', uk: 'Нове завдання' },
  due_soon: { en: 'Task due soon', uk: 'Наближається термін завдання' },
  overdue: { en: 'Task overdue', uk: 'Завдання прострочено' },
  stage_approved: { en: 'Stage approved', uk: 'Етап погоджено' },
  approved: { en: 'Document approved', uk: 'Документ погоджено' },
  rejected: { en: 'Document rejected', uk: 'Документ відхилено' },
  submitted: { en: 'Document submitted', uk: 'Документ подано' },
  withdrawn: { en: 'Document withdrawn', uk: 'Документ відкликано' },
  archived: { en: 'Document archived', uk: 'Документ передано в архів' },
  restored: { en: 'Document restored', uk: 'Документ відновлено' },
  changed_after_approval: { en: 'Edited since it was approved', uk: 'Документ змінено після погодження' },
  commented: { en: 'New comment', uk: 'Новий коментар' },
  message_posted: { en: 'New message in a discussion', uk: 'Нове повідомлення в обговоренні' },
};

export function renderHeadline(event: NotificationEvent, language: Language): string {
  return HEADLINES[event][language];
}

/** Identifies a document in an email or on a lock screen, where its title and content must not appear. */
export function renderDocumentReference(displayId: string, stageName: string | null | undefined): string {
  return stageName ? `${displayId} · ${stageName}` : displayId;
}
