import caddie from '../locales/zh/caddie.json';
import coach from '../locales/zh/coach.json';
import common from '../locales/zh/common.json';
import diagrams from '../locales/zh/diagrams.json';
import errors from '../locales/zh/errors.json';
import groups from '../locales/zh/groups.json';
import learn from '../locales/zh/learn.json';
import premium from '../locales/zh/premium.json';
import profile from '../locales/zh/profile.json';
import quiz from '../locales/zh/quiz.json';
import rules from '../locales/zh/rules.json';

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
