import caddie from '../locales/sv/caddie.json';
import coach from '../locales/sv/coach.json';
import common from '../locales/sv/common.json';
import diagrams from '../locales/sv/diagrams.json';
import errors from '../locales/sv/errors.json';
import groups from '../locales/sv/groups.json';
import learn from '../locales/sv/learn.json';
import premium from '../locales/sv/premium.json';
import profile from '../locales/sv/profile.json';
import quiz from '../locales/sv/quiz.json';
import rules from '../locales/sv/rules.json';

export const messages = {
  caddie,
  coach,
  common,
  diagrams,
  errors,
  groups,
  learn,
  premium,
  profile,
  quiz,
  rules,
};
