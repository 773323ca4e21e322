import caddie from '../locales/es/caddie.json';
import coach from '../locales/es/coach.json';
import common from '../locales/es/common.json';
import diagrams from '../locales/es/diagrams.json';
import errors from '../locales/es/errors.json';
import groups from '../locales/es/groups.json';
import learn from '../locales/es/learn.json';
import premium from '../locales/es/premium.json';
import profile from '../locales/es/profile.json';
import quiz from '../locales/es/quiz.json';
import rules from '../locales/es/rules.json';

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
