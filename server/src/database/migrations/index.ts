import records from './001-records';
import auth from './002-auth';
import payments from './003-payments';
import submissions from './004-submissions';
import details from './005-details';
import files from './006-files';
import messages from './007-messages';
import places from './008-places';

/** SQL scripts by name, applied in name order. A released script is never edited. */
export const migrationScripts: Record<string, string> = {
  '001-records': records,
  '002-auth': auth,
  '003-payments': payments,
  '004-submissions': submissions,
  '005-details': details,
  '006-files': files,
  '007-messages': messages,
  '008-places': places,
};
