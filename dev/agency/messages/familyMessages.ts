import type { Message } from '@bluewren/contract/messages';
import { defineFamilyRecord } from '../family';
import { createSampleMessages } from './sampleMessages';

export const getMessages = defineFamilyRecord<Message[]>('messages', createSampleMessages);
