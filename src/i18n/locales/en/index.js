import activity from './activity';
import auth from './auth';
import common from './common';
import documents from './documents';
import emergency from './emergency';
import emergencySummary from './emergency-summary';
import errors from './errors';
import vaultExport from './export';
import home from './home';
import invitation from './invitation';
import messages from './messages';
import records from './records';
import sections from './sections';
import settings from './settings';
import sharing from './sharing';

export default {
  activity,
  auth,
  common,
  documents,
  emergency,
  emergencySummary,
  errors,
  export: vaultExport,
  home,
  invitation,
  messages,
  records,
  sections,
  settings,
  sharing,
};
