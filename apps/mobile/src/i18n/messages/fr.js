import caddie from '../locales/fr/caddie.json';
import coach from '../locales/fr/coach.json';
import common from '../locales/fr/common.json';
import diagrams from '../locales/fr/diagrams.json';
import errors from '../locales/fr/errors.json';
import groups from '../locales/fr/groups.json';
import learn from '../locales/fr/learn.json';
import premium from '../locales/fr/premium.json';
import profile from '../locales/fr/profile.json';
import quiz from '../locales/fr/quiz.json';
import rules from '../locales/fr/rules.json';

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
