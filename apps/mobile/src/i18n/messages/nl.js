import caddie from '../locales/nl/caddie.json';
import coach from '../locales/nl/coach.json';
import common from '../locales/nl/common.json';
import diagrams from '../locales/nl/diagrams.json';
import errors from '../locales/nl/errors.json';
import groups from '../locales/nl/groups.json';
import learn from '../locales/nl/learn.json';
import premium from '../locales/nl/premium.json';
import profile from '../locales/nl/profile.json';
import quiz from '../locales/nl/quiz.json';
import rules from '../locales/nl/rules.json';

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
