import type { Permission } from '../../src/services/permission';

/** A system permission with its prompt. */
export class FakePermission {
  status: Permission = 'granted';
  /** What the user answers if the prompt is shown. */
  answer: Permission = 'granted';
  prompts = 0;

  async permission() {
    return this.status;
  }

  async requestPermission() {
    if (this.status === 'askable') {
      this.prompts += 1;
      this.status = this.answer;
    }
    return this.status;
  }
}
