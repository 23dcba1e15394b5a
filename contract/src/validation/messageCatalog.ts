import core from './parts/core.json' with { type: 'json' };
import security from './parts/security.json' with { type: 'json' };
import payments from './parts/payments.json' with { type: 'json' };
import submissions from './parts/submissions.json' with { type: 'json' };
import money from './parts/money.json' with { type: 'json' };
import files from './parts/files.json' with { type: 'json' };
import uploads from './parts/uploads.json' with { type: 'json' };
import messages from './parts/messages.json' with { type: 'json' };
import places from './parts/places.json' with { type: 'json' };

export default {
  ...core,
  ...security,
  ...payments,
  ...submissions,
  ...money,
  ...files,
  ...uploads,
  ...messages,
  ...places,
};
