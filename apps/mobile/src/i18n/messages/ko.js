import caddie from '../locales/ko/caddie.json';
import coach from '../locales/ko/coach.json';
import common from '../locales/ko/common.json';
import diagrams from '../locales/ko/diagrams.json';
import errors from '../locales/ko/errors.json';
import groups from '../locales/ko/groups.json';
import learn from '../locales/ko/learn.json';
import premium from '../locales/ko/premium.json';
import profile from '../locales/ko/profile.json';
import quiz from '../locales/ko/quiz.json';
import rules from '../locales/ko/rules.json';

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
