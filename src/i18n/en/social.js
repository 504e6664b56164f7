export default {
  follow: 'Follow',
  following: 'Following',
  followName: 'Follow {{name}}',
  unfollowName: 'Unfollow {{name}}',
  followed: "You'll hear when {{name}} adds a course.",
  unfollowed: 'You no longer follow {{name}}.',
  leader: {
    verified: 'Verified course leader',
    rating_one: '{{rating}} from {{count}} review',
    rating_other: '{{rating}} from {{count}} reviews',
    courses: 'Courses',
    noCoursesTitle: 'No courses right now',
    noCoursesMessage: 'Follow {{name}} to hear about the next one.',
    unknownTitle: 'This profile is no longer available',
    unknownMessage: 'There are more course leaders near you.',
  },
  list: {
    title: 'Following',
    subtitle: 'You get a notification when they add a course.',
    guestMessage: 'Follow course leaders to hear about their new courses.',
    emptyTitle: "You don't follow anyone yet",
    emptyMessage: 'Tap Follow on a course to hear when its leader adds a new one.',
  },
  findCourses: 'Find courses',
  notificationTypes: {
    'new-course': { title: 'New from {{leaderName}}', body: '{{title}} is open for booking.' },
  },
};
