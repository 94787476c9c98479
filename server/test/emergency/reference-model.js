import { SECTIONS } from '../../src/constants.js';

const INVITATION_DAYS = 14;
const COOLDOWN_DAYS = 7;
const UNCONFIRMED_DELAY_DAYS = 30;

/**
 * The access rules, restated without SQL. Time is a count of days. A person is an index, and has
 * one letter addressed to them. Each action returns whether it is permitted.
 */
export class ReferenceModel {
  day = 0;
  waitingPeriodDays = 7;
  shares = [];
  letters = [];
  /** The active request of each reason. */
  requests = {};
  deniedOn = [];

  #isAccepted(person) {
    return this.shares[person]?.status === 'accepted';
  }

  #isOpen(reason) {
    return this.requests[reason]?.opensOn <= this.day;
  }

  #isWaiting(reason) {
    return this.requests[reason]?.opensOn > this.day;
  }

  #cancelRequestsOf(person) {
    for (const [reason, request] of Object.entries(this.requests)) {
      if (request.requester === person && this.#isWaiting(reason)) delete this.requests[reason];
    }
  }

  #hasLiveInvitation(person) {
    const share = this.shares[person];
    return share?.status === 'pending' && share.expiresOn > this.day;
  }

  invite({ person, rights }) {
    if (this.#isAccepted(person) || this.#hasLiveInvitation(person)) return false;
    this.shares[person] = { ...rights, status: 'pending', expiresOn: this.day + INVITATION_DAYS };
    return true;
  }

  accept({ person }) {
    if (this.#hasLiveInvitation(person)) this.shares[person].status = 'accepted';
    return this.#isAccepted(person);
  }

  editShare({ person, rights }) {
    Object.assign(this.shares[person], rights);
    if (!rights.canRequestAccess) this.#cancelRequestsOf(person);
    return true;
  }

  revoke({ person }) {
    this.shares[person].status = 'revoked';
    this.#cancelRequestsOf(person);
    if (this.#isWaiting('death') && this.requests.death.confirmer === person) {
      delete this.requests.death.confirmer;
    }
    return true;
  }

  editRecord({ person }) {
    return (
      this.#isAccepted(person) && this.shares[person].level === 'full' && !this.#isOpen('death')
    );
  }

  release({ person, isReleased }) {
    const letter = this.letters[person];
    if (!isReleased && !letter.isReleased && this.#areLettersDelivered())
      letter.releaseOnDeath = false;
    letter.isReleased = isReleased;
    return true;
  }

  request({ person, reason }) {
    const isPermitted = this.#isAccepted(person) && this.shares[person].canRequestAccess;
    const isInCooldown = this.deniedOn[person] + COOLDOWN_DAYS > this.day;
    if (!isPermitted || isInCooldown || this.requests[reason]) return false;
    this.requests[reason] = { requester: person, opensOn: this.day + this.waitingPeriodDays };
    return true;
  }

  confirm({ person }) {
    const request = this.requests.death;
    if (!request || 'confirmer' in request) return false;
    if (!this.#isAccepted(person) || request.requester === person) return false;
    request.confirmer = person;
    return true;
  }

  approve({ reason }) {
    if (reason !== 'emergency' || !this.#isWaiting(reason)) return false;
    this.requests[reason].opensOn = this.day;
    return true;
  }

  deny({ reason }) {
    if (!this.requests[reason]) return false;
    if (this.#isWaiting(reason)) this.deniedOn[this.requests[reason].requester] = this.day;
    return delete this.requests[reason];
  }

  cancel({ person, reason }) {
    if (!this.#isWaiting(reason) || this.requests[reason].requester !== person) return false;
    return delete this.requests[reason];
  }

  elapse({ dayCount }) {
    this.day += dayCount;
    return true;
  }

  #areLettersDelivered() {
    const request = this.requests.death;
    if (!this.#isOpen('death')) return false;
    return 'confirmer' in request || request.opensOn + UNCONFIRMED_DELAY_DAYS <= this.day;
  }

  getReadable(person) {
    if (!this.#isAccepted(person)) return { sections: [], letters: [] };
    const { level, sections, emergencySections } = this.shares[person];
    const { isReleased, releaseOnDeath } = this.letters[person];
    const granted = { full: SECTIONS, view: SECTIONS, limited: sections, messages_only: [] }[level];
    const further = this.#isOpen('emergency') || this.#isOpen('death') ? emergencySections : [];
    return {
      sections: SECTIONS.filter(
        (section) => granted.includes(section) || further.includes(section),
      ),
      letters: isReleased || (releaseOnDeath && this.#areLettersDelivered()) ? [person] : [],
    };
  }
}
