export { AddPeopleScreen as default } from '../../../../features/events/people/add-people-screen';
